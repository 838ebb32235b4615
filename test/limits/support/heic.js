// Builds a HEIC photo of any size as phones store it: a grid of 512-pixel tiles.
// No installed library encodes HEVC, so every tile reuses the data of tile.heic.
import range from 'lodash/range.js';
import {fixture} from '../../support/media.js';

const TILE_PIXELS = 512;
const GRID_ID = 1;
const BOX_HEADER_BYTES = 8;

// One-based indexes into the `ipco` box. The high bit marks a property as essential.
const GRID_PROPERTIES = [3];
const TILE_PROPERTIES = [0x80 | 1, 2];

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

const encodeUint16 = (value) => encodeInteger(value, 2);
const encodeUint32 = (value) => encodeInteger(value, 4);
const encodeVersion = (number) => Buffer.from([number, 0, 0, 0]);

function buildBox(type, ...fields) {
  const content = Buffer.concat(
    [type, ...fields.flat(2)].map((field) => Buffer.from(field)),
  );
  return Buffer.concat([encodeUint32(4 + content.length), content]);
}

function findBox(file, type) {
  const start = file.indexOf(type) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

export async function createHeic(width, height) {
  const tileFile = await fixture('tile.heic');
  const columnCount = Math.ceil(width / TILE_PIXELS);
  const rowCount = Math.ceil(height / TILE_PIXELS);
  const tileIds = range(GRID_ID + 1, GRID_ID + 1 + columnCount * rowCount);

  const fileType = findBox(tileFile, 'ftyp');
  const tileData = findBox(tileFile, 'mdat').subarray(BOX_HEADER_BYTES);
  const gridData = Buffer.concat([
    Buffer.from([0, 0, rowCount - 1, columnCount - 1]),
    encodeUint16(width),
    encodeUint16(height),
  ]);
  const gridOffset = fileType.length + BOX_HEADER_BYTES;
  const items = [
    {
      id: GRID_ID,
      type: 'grid',
      offset: gridOffset,
      length: gridData.length,
      properties: GRID_PROPERTIES,
    },
    ...tileIds.map((id) => ({
      id,
      type: 'hvc1',
      offset: gridOffset + gridData.length,
      length: tileData.length,
      properties: TILE_PROPERTIES,
    })),
  ];

  const locations = buildBox(
    'iloc',
    encodeVersion(0),
    // Offsets and lengths take 4 bytes each.
    encodeUint16(0x4400),
    encodeUint16(items.length),
    items.map(({id, offset, length}) => [
      encodeUint16(id),
      encodeUint16(0),
      encodeUint16(1),
      encodeUint32(offset),
      encodeUint32(length),
    ]),
  );
  const types = buildBox(
    'iinf',
    encodeVersion(0),
    encodeUint16(items.length),
    items.map(({id, type}) =>
      buildBox(
        'infe',
        encodeVersion(2),
        encodeUint16(id),
        encodeUint16(0),
        `${type}\0`,
      ),
    ),
  );
  const references = buildBox(
    'iref',
    encodeVersion(0),
    buildBox(
      'dimg',
      encodeUint16(GRID_ID),
      encodeUint16(tileIds.length),
      tileIds.map(encodeUint16),
    ),
  );
  const itemProperties = buildBox(
    'iprp',
    buildBox(
      'ipco',
      findBox(tileFile, 'hvcC'),
      findBox(tileFile, 'ispe'),
      buildBox(
        'ispe',
        encodeVersion(0),
        encodeUint32(width),
        encodeUint32(height),
      ),
    ),
    buildBox(
      'ipma',
      encodeVersion(0),
      encodeUint32(items.length),
      items.map(({id, properties}) => [
        encodeUint16(id),
        Buffer.from([properties.length, ...properties]),
      ]),
    ),
  );

  return Buffer.concat([
    fileType,
    buildBox('mdat', gridData, tileData),
    buildBox(
      'meta',
      encodeVersion(0),
      findBox(tileFile, 'hdlr'),
      buildBox('pitm', encodeVersion(0), encodeUint16(GRID_ID)),
      locations,
      types,
      references,
      itemProperties,
    ),
  ]);
}
