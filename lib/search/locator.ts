import type { BookPassage } from './corpus';

/** Spence heads each god's section with `NAME = “MEANING”`. */
const GOD_IN_HEADING = /^(?:AS )?([^,(=>]+)[^>]*=/;

function capitalised(name: string): string {
  return name.replace(/[^\s—-]+/g, (word) => word.charAt(0) + word.slice(1).toLowerCase());
}

/** "pp. 334–335, under Tepeyollotl". The name tells reader and model who a passage's "he" is. */
export function locatorOf({ pages, heading }: BookPassage): string {
  const onPages = pages.length > 1 ? `pp. ${pages[0]}–${pages.at(-1)}` : `p. ${pages[0]}`;
  const god = GOD_IN_HEADING.exec(heading)?.[1];
  return god ? `${onPages}, under ${capitalised(god.trim())}` : onPages;
}
