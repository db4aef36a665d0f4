const fs = require('fs');

/** Compiles global.css to native styles once per run, with the options of metro.config.js. */
module.exports = async function compileStyles() {
  // NativeWind's Tailwind preset reads this variable when it is loaded.
  process.env.NATIVEWIND_OS = 'ios';
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const postcss = require('postcss');
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const tailwindcss = require('tailwindcss');

  const source = fs.readFileSync('global.css', 'utf8');
  const { css } = await postcss([tailwindcss()]).process(source, { from: undefined });
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  fs.mkdirSync('build', { recursive: true });
  fs.writeFileSync('build/nativewind-styles.json', JSON.stringify(styles));
};
