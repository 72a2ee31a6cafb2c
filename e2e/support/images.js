const {PNG} = require('pngjs');

/** Each pixel as 0xRRGGBB. */
function readPixels(pngBuffer) {
  const {data} = PNG.sync.read(pngBuffer);
  return Array.from({length: data.length / 4}, (_, index) =>
    data.readUIntBE(index * 4, 3),
  );
}

function countColors(pngBuffer) {
  return new Set(readPixels(pngBuffer)).size;
}

function countPixels(pngBuffer, hexColor) {
  const expectedPixel = parseInt(hexColor.slice(1), 16);
  return readPixels(pngBuffer).filter(pixel => pixel === expectedPixel).length;
}

function getImageSize(pngBuffer) {
  const {width, height} = PNG.sync.read(pngBuffer);
  return {width, height};
}

module.exports = {countColors, countPixels, getImageSize};
