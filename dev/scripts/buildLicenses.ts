// Writes the data of the Licences screen. The packages come from the release bundle's source map, because the
// dependency tree also holds hundreds of build tools that never ship.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Credit, LicenseCatalog } from '../../src/types/licenses';

const SOURCE_MAP_PATH = 'build/ios/main.jsbundle.map';
const FONT_DIRECTORY = 'src/assets/fonts';
const OUTPUT_PATH = 'src/assets/licenses.generated.json';
const COPYRIGHT_LINE = /^\W*Copyright (\(c\)|©|\d{4}).*$/gim;
const TITLE_LINE = /^\W*(The )?MIT Licen[cs]e( \(MIT\))?\W*$/gim;

interface Source extends Omit<Credit, 'textIndex'> {
  /** Absent when the source ships no license file. */
  text?: string;
}

const CATALOG_SOURCES: Source[] = [
  { name: 'sxp-studio/app-list-catalog', license: 'MIT', copyright: 'Copyright (c) 2025 SXP Studio' },
  { name: 'n0an/VivaDicta', license: 'MIT', copyright: 'Copyright (c) 2026 Anton Novoselov' },
];

function convertMarkdownToText(markdown: string): string {
  return markdown
    .replace(/^_(.*)_/gm, '$1')
    .replace(/ \\$/gm, '')
    .replaceAll('&copy;', '©')
    .replace(/&[nm]dash;/g, '-');
}

/** Separates the copyright lines from the terms, so that equal terms are stored once. */
function readLicenseFile(filePath: string): Pick<Source, 'copyright' | 'text'> {
  const content = convertMarkdownToText(readFileSync(filePath, 'utf8').replaceAll('\r', ''));
  const paragraphs = content
    .replace(COPYRIGHT_LINE, '')
    .replace(TITLE_LINE, '')
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: (content.match(COPYRIGHT_LINE) ?? []).map(line => line.replace(/^\W*/, '').trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n'),
  };
}

function listFontSources(): Source[] {
  return readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('-OFL.txt'))
    .map(fileName => ({
      name: fileName.replace('-OFL.txt', '').replace(/(?<=[A-Za-z])(?=[A-Z][a-z])/g, ' '),
      license: 'OFL-1.1',
      ...readLicenseFile(path.join(FONT_DIRECTORY, fileName)),
    }));
}

function readPackageSource(directory: string): Source {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFileName = readdirSync(directory).find(fileName => /^licen[cs]e/i.test(fileName));
  const notice = licenseFileName ? readLicenseFile(path.join(directory, licenseFileName)) : { copyright: '' };
  return { name, license, ...notice };
}

function listPackageSources(): Source[] {
  execFileSync('npm', ['run', '--silent', 'bundle:ios'], { stdio: 'inherit' });
  const modulePaths: string[] = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')).sources;
  const directories = new Set(
    modulePaths.flatMap(modulePath => modulePath.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? []),
  );
  const sources = [...directories].sort().map(readPackageSource);
  const sourcesByName = new Map(sources.map(source => [source.name, source]));
  return [...sourcesByName.values()].sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

function buildCatalog(sourcesByTitle: Record<string, Source[]>): LicenseCatalog {
  const texts: string[] = [];
  const extractLetters = (text: string) => text.toLowerCase().replace(/[^a-z]/g, '');

  // React carries the unmodified MIT text. Other licenses without a file are named and linked.
  const mitText = readPackageSource('node_modules/react').text;

  function createCredit({ text: ownText, ...source }: Source): Credit {
    if (!source.license) {
      throw new Error(`${source.name} has no license field in its package.json`);
    }
    const text =
      ownText ??
      (source.license === 'MIT' ? mitText : undefined) ??
      `The terms are at https://spdx.org/licenses/${source.license}.html`;
    const existingIndex = texts.findIndex(storedText => extractLetters(storedText) === extractLetters(text));
    return { ...source, textIndex: existingIndex >= 0 ? existingIndex : texts.push(text) - 1 };
  }

  const sections = Object.entries(sourcesByTitle).map(([title, sources]) => ({
    title,
    credits: sources.map(createCredit),
  }));
  return { sections, texts };
}

const catalog = buildCatalog({
  'App catalogue': CATALOG_SOURCES,
  Fonts: listFontSources(),
  Libraries: listPackageSources(),
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 1)}\n`);
