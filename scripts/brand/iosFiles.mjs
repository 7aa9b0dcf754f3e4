const ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_PT = 96;

/** Returns the content of each generated asset, keyed by its path in the asset catalog. */
export async function createIosFiles(logo, tokens, renderPng) {
  const {fixedColors, lightColors, darkColors} = tokens;
  const renderIcon = (fill, stroke) =>
    renderPng(createSvg(logo, {fill, stroke, cornerRadius: 0}), ICON_SIZE_PX);
  const launchSvg = createSvg(logo, {
    fill: fixedColors.brand,
    stroke: fixedColors.onBrand,
    cornerRadius: logo.cornerRadius,
  });
  const icon = {platform: 'ios', size: `${ICON_SIZE_PX}x${ICON_SIZE_PX}`};

  return {
    'AppIcon.appiconset/icon.png': await renderIcon(
      fixedColors.brand,
      fixedColors.onBrand,
    ),
    'AppIcon.appiconset/icon-dark.png': await renderIcon(
      darkColors.background,
      darkColors.accent,
    ),
    'AppIcon.appiconset/icon-tinted.png': await renderIcon('black', 'white'),
    'AppIcon.appiconset/Contents.json': createContents('images', [
      {...icon, filename: 'icon.png'},
      {...icon, filename: 'icon-dark.png', ...createAppearance('dark')},
      {...icon, filename: 'icon-tinted.png', ...createAppearance('tinted')},
    ]),
    'LaunchLogo.imageset/logo@2x.png': await renderPng(
      launchSvg,
      2 * LAUNCH_LOGO_SIZE_PT,
    ),
    'LaunchLogo.imageset/logo@3x.png': await renderPng(
      launchSvg,
      3 * LAUNCH_LOGO_SIZE_PT,
    ),
    'LaunchLogo.imageset/Contents.json': createContents('images', [
      {filename: 'logo@2x.png', scale: '2x'},
      {filename: 'logo@3x.png', scale: '3x'},
    ]),
    'AppBackground.colorset/Contents.json': createContents('colors', [
      {color: createColor(lightColors.background)},
      {color: createColor(darkColors.background), ...createAppearance('dark')},
    ]),
  };
}

function createSvg({size, strokeWidth, strokes}, {fill, stroke, cornerRadius}) {
  const paths = strokes.map(
    ({path, opacity}) => `<path d="${path}" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${fill}"/>
    <g fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </svg>`;
}

function createContents(key, entries) {
  const contents = {
    [key]: entries.map(entry => ({idiom: 'universal', ...entry})),
    info: {author: 'xcode', version: 1},
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

function createAppearance(value) {
  return {appearances: [{appearance: 'luminosity', value}]};
}

/** `hexColor` has the form `#RRGGBB`. */
function createColor(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => `0x${byte}`);
  return {
    'color-space': 'srgb',
    components: {red, green, blue, alpha: '1.000'},
  };
}
