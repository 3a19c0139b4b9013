import axe from 'axe-core';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

const MIN_TARGET_SIZE = 44;

/**
 * Runs in the page. Two controls are left out: a switch, whose size the phone sets, and a chart's
 * column, whose night is also reached through full-size controls (the stepper, or History).
 */
const FIND_CONTROL_FAULTS = `[...document.querySelectorAll('[tabindex="0"], button, input:not([role=switch]), textarea')]
  .filter((element) => element.checkVisibility() && element.getAttribute('role') !== 'dialog')
  .filter((element) => element.dataset.testid !== 'chart-column')
  .filter((element) => element.offsetWidth > 0 && element.offsetHeight > 0)
  .flatMap((element) => {
    const name = element.ariaLabel ?? element.textContent;
    const hasRole = element.role !== null || element.tagName !== 'DIV';
    const size = Math.min(element.offsetWidth, element.offsetHeight);
    return [!hasRole && 'no role: ' + name, size < ${MIN_TARGET_SIZE} && 'target of ' + size + ': ' + name];
  })
  .filter(Boolean)`;

/** Lists the controls without a role, a name or a large enough target, and text of low contrast. */
export async function auditPage(page) {
  if (!(await page.evaluate('"axe" in globalThis'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    `axe.run({ runOnly: ${JSON.stringify(AXE_RULES)}, resultTypes: ['violations'] })`,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html.slice(-120)}`),
    ),
    ...(await page.evaluate(FIND_CONTROL_FAULTS)),
  ];
}
