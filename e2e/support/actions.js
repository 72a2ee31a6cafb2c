/** Opens the preview; query selects stand-in options such as "keyboard". */
async function openApp(page, query = '') {
  await page.goto(`/?${query}`);
  await page.getByTestId('shot-label').waitFor();
}

function getField(page, label) {
  return page.getByRole('textbox', {name: `${label} value`});
}

function getSlider(page, label) {
  return page.getByRole('slider', {name: label});
}

/** The topmost button, tab, radio or switch with the accessible name. */
function getControl(page, name) {
  return ['button', 'tab', 'radio', 'switch']
    .map(role => page.getByRole(role, {name, exact: true}))
    .reduce((union, locator) => union.or(locator))
    .last();
}

async function pressControls(page, ...names) {
  for (const name of names) {
    await getControl(page, name).click();
  }
}

/** Types and submits each text of valuesByLabel. */
async function enterValues(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(String(value));
    await getField(page, label).press('Enter');
  }
}

/** The page position at the given fractions of locator's width and height. */
async function getPoint(locator, widthFraction = 0.5, heightFraction = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width * widthFraction, y: y + height * heightFraction};
}

/** Presses at start and moves by translation, without releasing. */
async function startDrag(page, start, {x = 0, y = 0}) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, {steps: 12});
}

async function performDrag(page, start, translation) {
  await startDrag(page, start, translation);
  await page.mouse.up();
}

function getRow(page, rowIndex) {
  return page.getByTestId('shot-row').nth(rowIndex);
}

async function swipeRow(page, rowIndex) {
  // Waits until the row receives pointer events.
  await getRow(page, rowIndex).hover();
  await performDrag(page, await getPoint(getRow(page, rowIndex), 0.8), {
    x: -170,
  });
}

async function pressSwipeAction(page, rowIndex, label) {
  await swipeRow(page, rowIndex);
  await page.getByLabel(label, {exact: true}).nth(rowIndex).click();
}

module.exports = {
  enterValues,
  getControl,
  getField,
  getPoint,
  getRow,
  getSlider,
  openApp,
  performDrag,
  pressControls,
  pressSwipeAction,
  startDrag,
  swipeRow,
};
