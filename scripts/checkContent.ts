import { findContentErrors } from './content/findContentErrors';
import { readContent } from './content/readContent';

/** Validates the lexicon and the station files against their schemas and against each other. */
function checkContent(): void {
  const content = readContent();
  const errors = findContentErrors(content);
  if (errors.length > 0) {
    throw new Error(`Content errors (${errors.length}):\n${errors.join('\n')}`);
  }

  const { lexicon, stations } = content;
  const sentenceCount = stations.flatMap(({ sentences }) => sentences).length;
  const taskCount = stations.flatMap(({ deletionTasks }) => deletionTasks).length;
  console.log(
    `Content is valid: ${lexicon.length} words, ${stations.length} stations, ` +
      `${sentenceCount} sentences, ${taskCount} deletion tasks.`,
  );
}

try {
  checkContent();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
