const {PNG} = require('pngjs');

function countColors(pngBuffer) {
  const {data} = PNG.sync.read(pngBuffer);
  return new Set(new Uint32Array(data.buffer, data.byteOffset, data.length / 4))
    .size;
}

function getImageSize(pngBuffer) {
  const {width, height} = PNG.sync.read(pngBuffer);
  return {width, height};
}

module.exports = {countColors, getImageSize};
