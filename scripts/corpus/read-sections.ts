import type { Block } from './read-blocks';

type Heading = Extract<Block, { kind: 'heading' }>;

/** The blocks between one heading and the next. */
export interface Section {
  /** The chapter or god. No passage crosses from one to another. */
  title: string;
  /** A part of it, such as a god's myths, or '' before the first part. */
  subtitle: string;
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
  let section: Section = { title: '', subtitle: '', blocks: [] };
  const sections = [section];
  for (const block of blocks) {
    if (block.kind !== 'heading') {
      section.blocks.push(block);
      continue;
    }
    if (SAYS_NOTHING.test(block.text)) continue;
    section =
      block.level === SUBTITLE_LEVEL
        ? { title: section.title, subtitle: block.text, blocks: [] }
        : { title: bareHeading(block.text), subtitle: '', blocks: [] };
    sections.push(section);
  }
  return sections;
}
