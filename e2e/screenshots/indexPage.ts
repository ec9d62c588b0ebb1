import {mkdir, readdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

export const OUTPUT_DIRECTORY = 'screenshots';

const renderScene = async (scene: string) => {
  const fileNames = await readdir(join(OUTPUT_DIRECTORY, scene));
  const images = fileNames.map(
    name =>
      `<img loading="lazy" src="${scene}/${name}" alt="${name}" title="${name}">`,
  );
  return `<h2>${scene}</h2><section>${images.join('')}</section>`;
};

export const writeIndexPage = async () => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const entries = await readdir(OUTPUT_DIRECTORY, {withFileTypes: true});
  const scenes = await Promise.all(
    entries
      .filter(entry => entry.isDirectory())
      .map(({name}) => renderScene(name)),
  );
  await writeFile(
    join(OUTPUT_DIRECTORY, 'index.html'),
    `<!doctype html>
    <title>Prontia screens</title>
    <style>
      body {margin: 24px; background: #dbe3e6; font-family: sans-serif}
      section {display: flex; align-items: start; gap: 16px; min-height: 568px; overflow-x: auto}
      img {border-radius: 24px}
    </style>
    ${scenes.join('\n')}`,
  );
};
