import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { listBundledModules } from './source-maps';

const EXPORT_DIRECTORY = 'dist/production';
const OUTPUT_PATH = 'src/features/about/licenses.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_PATTERN = /^(copyright\s+(\(c\)|©|\d{4})|©).*$/gim;
/** These are published without a licence file or an author; their source headers name Meta. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-|deprecated-react-native-)/;
const TITLE_PATTERN = /^#*\s*\(?(the )?(MIT|ISC) Licen[cs]e( \(MIT\))?\)?:?$/gim;

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface Notice {
  name: string;
  license: string;
  copyright: string;
  /** Null when the package is published without a licence file. */
  text: string | null;
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** Direct dependencies are added because some of them ship only native code. */
function listShippedPackageDirectories(): string[] {
  const bundledDirectories = listBundledModules(EXPORT_DIRECTORY).flatMap(
    (modulePath) => modulePath.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  const directDirectories = Object.keys(readManifest('.').dependencies ?? {}).map(
    (name) => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

/** Removes line wrapping, so that equal licences compare equal and reflow on a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseFile(filePath: string): Pick<Notice, 'copyright' | 'text'> {
  const content = readFileSync(filePath, 'utf8').replace(/^[ \t]+|[ \t\r]+$/gm, '');
  return {
    copyright: (content.match(COPYRIGHT_PATTERN) ?? []).join('\n'),
    text: unwrapParagraphs(content.replace(COPYRIGHT_PATTERN, '').replace(TITLE_PATTERN, '')),
  };
}

function getCopyrightHolder({ name, author }: PackageManifest): string {
  if (META_PACKAGE_PATTERN.test(name)) return 'Meta Platforms, Inc. and affiliates.';
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return authorName || `the authors of ${name}`;
}

function readPackageNotice(packageDirectory: string): Notice {
  const manifest = readManifest(packageDirectory);
  const fileName = readdirSync(packageDirectory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  const file = fileName ? readLicenseFile(path.join(packageDirectory, fileName)) : null;
  return {
    name: manifest.name,
    license: manifest.license,
    copyright: file?.copyright || `Copyright (c) ${getCopyrightHolder(manifest)}`,
    text: file?.text ?? null,
  };
}

/** A font has a licence of its own, apart from that of the package that carries it. */
function listFontNotices(): Notice[] {
  return [
    {
      name: 'Instrument Sans',
      license: 'OFL-1.1',
      ...readLicenseFile('node_modules/@expo-google-fonts/instrument-sans/LICENSE_FONT'),
    },
    { name: 'Ionicons', license: 'MIT', copyright: 'Copyright (c) 2015-present Ionic', text: null },
  ];
}

function findMostCommonText(license: string, notices: Notice[]): string {
  const texts = notices.flatMap((notice) =>
    notice.license === license && notice.text ? [notice.text] : [],
  );
  const countOccurrences = (text: string): number => texts.filter((other) => other === text).length;
  const [text] = [...texts].sort((left, right) => countOccurrences(right) - countOccurrences(left));
  if (!text) throw new Error(`no shipped package contains the text of license ${license}`);
  return text;
}

async function generateLicenses(): Promise<void> {
  const notices = [...listShippedPackageDirectories().map(readPackageNotice), ...listFontNotices()];
  const uniqueNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()];
  uniqueNotices.sort((left, right) => left.name.localeCompare(right.name, 'en'));

  const texts: string[] = [];
  const packages = uniqueNotices.map(({ text: ownText, ...notice }) => {
    const text = ownText ?? findMostCommonText(notice.license, notices);
    if (!texts.includes(text)) texts.push(text);
    return { ...notice, textIndex: texts.indexOf(text) };
  });

  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, texts }), options));
  console.log(`${OUTPUT_PATH}: ${packages.length} packages, ${texts.length} licence texts`);
}

void generateLicenses();
