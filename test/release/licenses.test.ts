import packageManifest from '../../package.json';
import licenses from '../../src/features/about/licenses.json';

const listedNames = licenses.packages.map(({ name }) => name);

describe('licenses.json', () => {
  it('lists every direct dependency', () => {
    const dependencyNames = Object.keys(packageManifest.dependencies);

    expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  it('lists the fonts', () => {
    expect(listedNames).toEqual(expect.arrayContaining(['Instrument Sans', 'Ionicons']));
  });

  it('gives every package a license name and a text', () => {
    const incompletePackages = licenses.packages.filter(
      ({ license, textIndex }) => !license || !licenses.texts[textIndex],
    );

    expect(incompletePackages).toEqual([]);
  });

  it('stores each text once', () => {
    expect(new Set(licenses.texts).size).toBe(licenses.texts.length);
  });
});
