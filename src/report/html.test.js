import { html } from './html';

test('escapes the characters that are special in text and attributes', () => {
  expect(String(html`${`<a b="c" d='e'>&amp;`}`)).toBe(
    '&lt;a b=&quot;c&quot; d=&#39;e&#39;&gt;&amp;amp;',
  );
});

test('escapes the value of a nested template once', () => {
  expect(String(html`<b>${html`<i>${'&'}</i>`}</b>`)).toBe('<b><i>&amp;</i></b>');
});

test('concatenates an array and escapes its strings', () => {
  expect(String(html`${['<', html`<br />`]}`)).toBe('&lt;<br />');
});

test('writes 0 and omits null, undefined and false', () => {
  expect(String(html`${0}${null}${undefined}${false}`)).toBe('0');
});
