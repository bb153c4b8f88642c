import type { CheerioAPI } from 'cheerio';

import { type HtmlNode, type PageIndex, pageOf, textOf, type Word, wordsOf } from './printed-words';

interface Cell {
  text: string;
  page: number;
  column: number;
  span: number;
}

function readCells($: CheerioAPI, row: HtmlNode, pages: PageIndex): Cell[] {
  const cells: Cell[] = [];
  let column = 0;
  for (const cell of $(row).children()) {
    const span = Number(cell.attribs.colspan ?? 1);
    const text = textOf(wordsOf(cell, pages, ' ')).replaceAll('\n', ' ');
    cells.push({ text, page: pageOf(cell, pages), column, span });
    column += span;
  }
  return cells;
}

/** Printers set a long list in groups side by side: each under a wide head, or with a gutter. */
function firstColumnsOfGroups(rows: Cell[][]): number[] {
  const [head = []] = rows;
  if (head.every(({ span }) => span > 1)) return head.map(({ column }) => column);

  const filled = new Set(rows.flat().flatMap(({ text, column }) => (text ? [column] : [])));
  const gutters = head.filter(({ column }) => !filled.has(column));
  return [0, ...gutters.map(({ column }) => column + 1)];
}

function lineOf(cells: Cell[]): Word[] {
  const filled = cells.filter(({ text }) => !/^[—=]?$/.test(text));
  const [first] = filled;
  if (!first) return [];
  const line = filled.map(({ text }) => text).join(' — ');
  // A row's number reads as a label and not as one more column.
  return [{ gap: '\n', text: line.replace(/^(\d+\.?|No\.) — /, '$1 '), page: first.page }];
}

/** A table for a narrow card: one row a line, and side-by-side groups one after another. */
export function readTable($: CheerioAPI, table: HtmlNode, pages: PageIndex): Word[] {
  const rows = $(table)
    .find('tr')
    .toArray()
    .map((row) => readCells($, row, pages));

  return firstColumnsOfGroups(rows).flatMap((start, index, starts) => {
    const end = starts[index + 1] ?? Infinity;
    return rows.flatMap((row) =>
      lineOf(row.filter(({ column }) => column >= start && column < end)),
    );
  });
}
