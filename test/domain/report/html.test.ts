import { buildHtml } from '../../../src/domain/report/html';

it('escapes interpolated text', () => {
  expect(buildHtml`<p>${`<b>"a" & 'b'</b>`}</p>`.markup).toBe(
    '<p>&lt;b&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/b&gt;</p>',
  );
});

it('escapes the text of nested markup once', () => {
  expect(buildHtml`<p>${[buildHtml`<b>${'&'}</b>`, '<']}</p>`.markup).toBe(
    '<p><b>&amp;</b>&lt;</p>',
  );
});

it('omits null and false but keeps 0', () => {
  expect(buildHtml`${null}${false}${0}`.markup).toBe('0');
});
