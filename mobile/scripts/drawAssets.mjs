// Redraws the committed icons, splash picture and font subsets: npm run assets -w mobile
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { brandMark } from '../constants/brandMark.ts';
import { colors } from '../constants/palette.ts';

const { resolve } = createRequire(import.meta.url);

function drawing({ scale, ground = 'none', corner = 0, fish = colors.primary, waves = colors.blue }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96"><rect width="96" height="96" rx="${corner}" fill="${ground}"/><g transform="translate(48 48) scale(${scale}) translate(-48 -48)"><path d="${brandMark.fish}" fill="${fish}" fill-rule="evenodd"/><path d="${brandMark.waves}" fill="none" stroke="${waves}" stroke-width="4" stroke-linecap="round"/></g></svg>\n`;
}

const png = (svg, edge) => sharp(Buffer.from(svg), { density: (72 * edge) / 96 }).resize(edge);
const icon = drawing({ scale: 0.8, ground: colors.page });
await png(icon, 1024).removeAlpha().toFile('assets/icon.png');
await png(icon, 512).toFile('public/icon-512.png');
await png(icon, 192).toFile('public/icon-192.png');
await png(drawing({ scale: 0.55 }), 1024).toFile('assets/adaptive-icon.png');
await png(drawing({ scale: 1 }), 216)
  .png({ palette: true })
  .toFile('assets/mark.png');
await png(drawing({ scale: 0.7 }), 1024).toFile('assets/splash.png');
await png(drawing({ scale: 1, fish: '#fff', waves: '#fff' }), 96).toFile('assets/notification-icon.png');
await writeFile('public/icon.svg', drawing({ scale: 0.9, ground: colors.page, corner: 20 }));

const span = (from, to) => String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, i) => from + i));
const latin = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}ẞ–—‘’‚“”„•…€−≈≤≥←↑→↓\u202f`;
for (const face of ['400Regular', '600SemiBold', '700Bold']) {
  const font = await readFile(resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`));
  const name = `Inter-${parseInt(face, 10)}`;
  const keepFeatures = ['kern', 'tnum'];
  await writeFile(
    `public/fonts/${name}.woff2`,
    await subsetFont(font, latin, { targetFormat: 'woff2', keepFeatures }),
  );
  await writeFile(
    `assets/fonts/${name}.ttf`,
    await subsetFont(font, latin + span(0x100, 0x17f), { targetFormat: 'sfnt', keepFeatures }),
  );
}
await copyFile(resolve('@expo-google-fonts/inter/LICENSE_FONT'), 'public/fonts/LICENSE.txt');
