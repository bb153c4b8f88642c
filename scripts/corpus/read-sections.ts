import type { Block } from './read-blocks';

type Heading = Extract<Block, { kind: 'heading' }>;

export interface Place {
  /** Counts the chapters and gods, since neighbours can share a title. No passage spans two. */
  chapter: number;
  title: string;
  /** A part of the chapter, such as a god's myths, or '' before the first part. */
  subtitle: string;
}

/** The blocks between one heading and the next. */
export interface Section extends Place {
  blocks: Exclude<Block, Heading>[];
}

/** Only Spence heads running text at this level, for parts that may be a line long. */
const SUBTITLE_LEVEL = 4;

/** Under such a heading, the chapter's own title tells a reader more. */
const SAYS_NOTHING = /^(INTRODUCTORY|GENERAL)$/;

/** A heading without its number and its full stop. */
export function bareHeading(text: string): string {
  return text.replace(/^(CHAPTER )?([IVXL]+|\d+)\. /, '').replace(/\.$/, '');
}

export function readSections(blocks: Block[]): Section[] {
  let section: Section = { chapter: 0, title: '', subtitle: '', blocks: [] };
  const sections = [section];
  for (const block of blocks) {
    if (block.kind !== 'heading') {
      section.blocks.push(block);
      continue;
    }
    if (SAYS_NOTHING.test(block.text)) continue;
    section =
      block.level === SUBTITLE_LEVEL
        ? { ...section, subtitle: block.text, blocks: [] }
        : {
            chapter: section.chapter + 1,
            title: bareHeading(block.text),
            subtitle: '',
            blocks: [],
          };
    sections.push(section);
  }
  return sections;
}
