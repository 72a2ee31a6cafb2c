const referenceShots = require('../../test/fixtures/reference-shots.json');

const RECORD_INTERVAL_MS = 20 * 60 * 60 * 1000;

/** Saved shots named "Shot 1" to "Shot <count>", which cycle through the reference shots. */
function createRecords(count) {
  return Array.from({length: count}, (_, index) => {
    const {inputs, expected} = referenceShots[index % referenceShots.length];
    const {carryM, lateralM, apexM, label} = expected;
    const createdAt = new Date(
      Date.now() - index * RECORD_INTERVAL_MS,
    ).toISOString();
    return {
      id: `shot-${index}`,
      name: `Shot ${index + 1}`,
      createdAt,
      updatedAt: createdAt,
      inputs,
      carryM,
      lateralM,
      apexM,
      label,
    };
  });
}

/** Call before openApp. Writes each key only while it is absent, so that a reload keeps the app's own writes. */
async function seedStorage(page, {shots = [], settings = {}}) {
  await page.addInitScript(
    statesByKey => {
      for (const [key, state] of Object.entries(statesByKey)) {
        localStorage[key] ??= JSON.stringify({version: 1, state});
      }
    },
    {'fadeline:history': {shots}, 'fadeline:settings': settings},
  );
}

module.exports = {createRecords, seedStorage};
