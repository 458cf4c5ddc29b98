import fs from 'fs';
import path from 'path';
import {XMLParser} from 'fast-xml-parser';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MAIN_DIRECTORY = 'android/app/src/main';

export const readFile = filePath =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

export const readFiles = (directory, extension) =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
    .filter(name => name.endsWith(extension))
    .map(name => ({name, content: readFile(path.join(directory, name))}));

/** Child elements are always arrays. Throws if `content` is malformed. */
export const parseXml = content =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name, jPath, isLeaf, isAttribute) => !isAttribute,
  }).parse(content, true);

export const findCaptures = (content, pattern) =>
  [...content.matchAll(pattern)].map(match => match[1]);

/** Returns the qualified names of the public top-level Kotlin declarations. */
export const findDeclarations = sources =>
  sources.flatMap(({content}) => {
    const [packageName] = findCaptures(content, /^package (\S+)/gm);
    return findCaptures(
      content,
      /^(?:(?:data|enum|const|fun) )?(?:class|interface|val|fun) (?:[\w<>]+\.)?(\w+)/gm,
    ).map(name => `${packageName}.${name}`);
  });

export const adapterSources = readFiles(`${MAIN_DIRECTORY}/java`, '.kt');
export const adapterCode = adapterSources.map(file => file.content).join('\n');
export const manifestXml = readFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
