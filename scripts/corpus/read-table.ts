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

/** A cell that only rules the columns, or stands for a value that is not known. */
const FILLER = /^[—=?]?$/;
const ROW_NUMBER = /^(\d+\.?|No\.)$/;

/** A row as "1 name: value, value". A head with an empty corner is only its values. */
function lineOf(cells: Cell[]): string {
  const texts = cells.map(({ text }) => text).filter((text) => !FILLER.test(text));
  if (cells[0]?.text === '') return texts.join(', ');
  const labelLength = ROW_NUMBER.test(texts[0] ?? '') ? 2 : 1;
  const label = texts.slice(0, labelLength).join(' ');
  const values = texts.slice(labelLength).join(', ');
  return values ? `${label.replace(/\.$/, '')}: ${values}` : label;
}

/** A table for a narrow card: one row a line, and side-by-side groups one after another. */
export function readTable($: CheerioAPI, table: HtmlNode, pages: PageIndex): Word[] {
  const rows = $(table)
    .find('tr')
    .toArray()
    .map((row) => readCells($, row, pages));

  const lines = firstColumnsOfGroups(rows).flatMap((start, index, starts) => {
    const end = starts[index + 1] ?? Infinity;
    return rows.flatMap((row): Word[] => {
      const cells = row.filter(({ column }) => column >= start && column < end);
      const [first] = cells;
      const text = lineOf(cells);
      return first && text ? [{ gap: first.span > 1 ? '\n\n' : '\n', text, page: first.page }] : [];
    });
  });
  // The column heads that each group repeats are needed once.
  return lines.filter(({ text }, index) => index === 0 || text !== lines[0]?.text);
}
