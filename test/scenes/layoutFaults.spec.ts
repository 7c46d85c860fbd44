import { expect, test } from '@playwright/test';
import { PHONE } from './displays';
import { findLayoutFaults } from './layoutFaults';

const HTML_BY_FAULT = {
  '"A" is smaller than 44 pt': '<div role="button" style="height:40px">A</div>',
  '"A" overlaps "B"': '<p dir="auto">A</p><p dir="auto" style="margin-top:-25px">B</p>',
  '"A" is outside the safe area': '<p dir="auto" style="width:400px">A</p>',
  '"Tempo" is wider than its box': '<p dir="auto" style="width:20px">Tempo</p>',
  '"Tempo" wraps inside a word': '<p dir="auto" style="width:30px;word-wrap:anywhere">Tempo</p>',
};

for (const [expectedFault, html] of Object.entries(HTML_BY_FAULT)) {
  test(`reports that ${expectedFault}`, async ({ page }) => {
    await page.setContent(html);
    expect(await page.evaluate(findLayoutFaults, PHONE)).toEqual([expectedFault]);
  });
}
