const { colors, fonts } = require('./src/constants/theme');

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own, so `font-bold` names a family here.
  corePlugins: { fontWeight: false },
  theme: { extend: { colors, fontFamily: fonts, borderRadius: { sheet: '20px' } } },
};
