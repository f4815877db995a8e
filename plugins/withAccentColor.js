const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const name = 'colorAccent';

function defineAs(value) {
  return (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name, value });
    return mod;
  };
}

/** Android's date and time dialogs would otherwise be teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  const defined = withAndroidColorsNight(
    withAndroidColors(config, defineAs(light)),
    defineAs(dark),
  );
  return withAndroidStyles(defined, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
};
