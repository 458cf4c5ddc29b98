/* eslint-env es2020 */
/* eslint-disable no-bitwise, no-extend-native */
// The app's Hermes has these built in. The command-line engine is older.
(function installPolyfills() {
  const BASE64_DIGITS =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

  globalThis.atob = text => {
    const bytes = [];
    let bits = 0;
    for (let index = 0; index < text.length && text[index] !== '='; index++) {
      bits = (bits << 6) | BASE64_DIGITS.indexOf(text[index]);
      if (index % 4 !== 0) {
        bytes.push(String.fromCharCode((bits >> (6 - 2 * (index % 4))) & 255));
      }
    }
    return bytes.join('');
  };

  globalThis.TextEncoder = function TextEncoder() {
    this.encode = text =>
      Uint8Array.from(unescape(encodeURIComponent(text)), byte =>
        byte.charCodeAt(0),
      );
  };

  Object.defineProperty(Array.prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });

  // Named groups. In the tagger's patterns, a named group is always the first.
  globalThis.RegExp = new Proxy(RegExp, {
    construct: (NativeRegExp, [source, flags]) =>
      new NativeRegExp(
        source.replace(/\(\?<\w+>/, '(').replace(/\\k<\w+>/, '\\1'),
        flags,
      ),
  });
})();
