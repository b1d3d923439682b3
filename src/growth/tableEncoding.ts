import type { Lms } from './lms';
import { countDecimals } from './units';

/** `age` is in days for WHO and in months for CDC. */
export interface ReferenceRow extends Lms {
  age: number;
}

/** Comma-separated differences between successive values, each scaled by 10^`decimals`. */
interface EncodedColumn {
  decimals: number;
  deltas: string;
}

export type EncodedTable = Record<keyof ReferenceRow, EncodedColumn>;

function encodeColumn(values: number[]): EncodedColumn {
  const decimals = Math.max(...values.map(countDecimals));
  const integers = values.map((value) => Math.round(value * 10 ** decimals));
  const deltas = integers.map((integer, index) => integer - (integers[index - 1] ?? 0));
  return { decimals, deltas: deltas.join(',') };
}

function decodeColumn({ decimals, deltas }: EncodedColumn): number[] {
  const scale = 10 ** decimals;
  let integer = 0;
  return deltas.split(',').map((delta) => {
    integer += Number(delta);
    return integer / scale;
  });
}

export function encodeTable(rows: ReferenceRow[]): EncodedTable {
  const encodeKey = (key: keyof ReferenceRow) => encodeColumn(rows.map((row) => row[key]));
  return { age: encodeKey('age'), L: encodeKey('L'), M: encodeKey('M'), S: encodeKey('S') };
}

export type ReferenceColumns = Record<keyof ReferenceRow, number[]>;

export function decodeTable({ age, L, M, S }: EncodedTable): ReferenceColumns {
  return { age: decodeColumn(age), L: decodeColumn(L), M: decodeColumn(M), S: decodeColumn(S) };
}
