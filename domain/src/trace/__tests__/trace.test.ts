import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html, isLoopbackLink } from '../..';

test('html escapes text, also in lists, and leaves markup alone', () => {
  const items = ['<b>', html`<i>${`"&'`}</i>`, false as const, null];
  assert.equal(html`<p>${items}</p>`.text, '<p>&#60;b&#62;<i>&#34;&#38;&#39;</i></p>');
});

test('a loopback link is told from one that others can open', () => {
  for (const host of ['localhost', 'LOCALHOST:4600', 'farm.localhost', '127.0.0.1:4600', '[::1]:80', '0.0.0.0']) {
    assert.equal(isLoopbackLink(`http://${host}/t/x`), true, host);
  }
  for (const host of ['farm.example.com', '192.168.1.20:4600', 'localhost.example.com', '127.0.0.1.example.com']) {
    assert.equal(isLoopbackLink(`https://${host}/t/x`), false, host);
  }
});
