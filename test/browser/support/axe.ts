import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

async function findFaults (page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`))
}

/** It looks again after a fault, since text that is still fading in has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => findFaults(page), 'serious or critical faults that axe finds').toEqual([])
