import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { GeneratedProject, PrebuildAssertion } from '../generatedProject';
import { createSyntaxChecker, type NativeLanguage } from '../nativeSyntax';

const EXTENSIONS: Record<NativeLanguage, string> = { swift: '.swift', kotlin: '.kt' };

function listSourcePaths({ rootDirectory }: GeneratedProject, language: NativeLanguage): string[] {
  const paths = readdirSync(path.join(rootDirectory, 'watch'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((file) => file.endsWith(EXTENSIONS[language]))
    .map((file) => path.join('watch', file));
  assert.notEqual(paths.length, 0, `watch/ has no ${language} file.`);
  return paths;
}

function createAssertions(language: NativeLanguage): PrebuildAssertion[] {
  return [
    {
      title: `every ${language} file parses`,
      async verify(project) {
        const listErrorLines = await createSyntaxChecker(language);
        const errors = listSourcePaths(project, language).flatMap((file) =>
          listErrorLines(project.readFile(file)).map((line) => `${file}:${line}`),
        );
        assert.deepEqual(errors, []);
      },
    },
    {
      title: `every ${language} file fails to parse without its last closing brace`,
      async verify(project) {
        const listErrorLines = await createSyntaxChecker(language);
        const acceptedFiles = listSourcePaths(project, language).filter((file) => {
          const brokenSource = project.readFile(file).replace(/\}([^}]*)$/, '$1');
          return listErrorLines(brokenSource).length === 0;
        });
        assert.deepEqual(acceptedFiles, []);
      },
    },
  ];
}

export const assertions = [...createAssertions('swift'), ...createAssertions('kotlin')];
