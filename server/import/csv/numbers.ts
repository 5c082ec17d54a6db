import { z } from 'zod'

/** 215000, or as a spreadsheet shows it: 215,000, 215.000, 215 000, 2,15,000 or 215000.00. */
const GROUPED = /^\+?(?:\d+|[1-9]\d{0,2}([,.'’ ])(?:\d{2,3}\1)*\d{3})(?:[.,]0{1,2})?$/

export const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i

function readWholeNumber (cell: string): number | undefined {
  if (GROUPED.test(cell)) return Number(cell.replace(/[.,]0{1,2}$|\D/g, ''))
  // 2.15000E+05 has all its digits, but 2.15E+05 may have been rounded.
  const [, unit, decimals = '', exponent] = SCIENTIFIC.exec(cell) ?? []
  return decimals.length >= Number(exponent) ? Number(`${unit}.${decimals}e${exponent}`) : undefined
}

export function wholeNumberSchema (max: number): z.ZodType<number, string> {
  const error = `is not a whole number from 1 to ${max.toLocaleString('en')}, written in full`
  return z.string().normalize('NFKC').transform(readWholeNumber).pipe(z.int({ error }).min(1).max(max))
}
