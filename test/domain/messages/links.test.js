import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {splitAtLinks} from '../../../domain/messages/links.js';
import {holds} from '../../support/property.js';

const findUrls = (text) => splitAtLinks(text).flatMap(({url}) => url ?? []);

test('a link excludes the punctuation around it', () => {
  assert.deepEqual(
    findUrls('See https://example.com/knee?day=2. (Or http://example.org/膝)'),
    ['https://example.com/knee?day=2', 'http://example.org/膝'],
  );
});

test('only http and https URLs become links', () => {
  for (const text of [
    'javascript:alert(1)',
    'stepwell://settings',
    'ftp://example.com',
    '//example.com',
    'sam@example.com',
    'It hurt.so I stopped',
  ])
    assert.deepEqual(findUrls(text), [], text);
});

test('the segments concatenate to the original text', () => {
  const fragment = fc.oneof(
    fc.string({unit: 'grapheme'}),
    fc.constantFrom('https://', 'example.com', '/', ' ', '\n'),
  );
  holds(
    fc.property(fc.array(fragment), (fragments) => {
      const text = fragments.join('');
      const segmentTexts = splitAtLinks(text).map((segment) => segment.text);
      assert.equal(segmentTexts.join(''), text);
    }),
  );
});
