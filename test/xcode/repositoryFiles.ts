import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Every path in these helpers is relative to the repository's root.

export const resolvePath = (filePath: string) => path.resolve(__dirname, '../..', filePath);

export const fileExists = (filePath: string) => existsSync(resolvePath(filePath));

export const readText = (filePath: string) => readFileSync(resolvePath(filePath), 'utf8');

export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

/** The file's code without line comments, which may name symbols that the code does not use. */
export const readSwiftCode = (filePath: string) => readText(filePath).replace(/(^|\s)\/\/.*$/gm, '');

/** The first capture group of every match. */
export const findAll = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(match => match[1]);
