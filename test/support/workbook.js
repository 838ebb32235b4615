import {strToU8, zipSync} from 'fflate';
import escape from 'lodash/escape.js';
import mapValues from 'lodash/mapValues.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

const each = (items, write) => items.map(write).join('');

const relations = (type, targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(
    targets,
    (target, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${target}"/>`,
  )}</Relationships>`;

function rowXml(cells, index) {
  const cellXml = (value, column) => {
    const at = `r="${String.fromCharCode(65 + column)}${index + 1}"`;
    return typeof value === 'number'
      ? `<c ${at}><v>${value}</v></c>`
      : `<c ${at} t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  };
  return `<row r="${index + 1}">${each(cells, cellXml)}</row>`;
}

/** The bytes of an .xlsx file, from each sheet's name and its rows. */
export function workbookOf(sheets) {
  const names = Object.keys(sheets);
  const paths = names.map((_, index) => `worksheets/sheet${index + 1}.xml`);
  const files = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"></Types>`,
    '_rels/.rels': relations('officeDocument', ['xl/workbook.xml']),
    'xl/_rels/workbook.xml.rels': relations('worksheet', paths),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${each(
      names,
      (name, index) =>
        `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    )}</sheets></workbook>`,
  };
  names.forEach((name, index) => {
    files[`xl/${paths[index]}`] =
      `<worksheet ${MAIN}><sheetData>${each(sheets[name], rowXml)}</sheetData></worksheet>`;
  });
  return Buffer.from(zipSync(mapValues(files, (xml) => strToU8(xml))));
}
