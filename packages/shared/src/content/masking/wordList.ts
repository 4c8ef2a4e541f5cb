/** Reads a list of words or phrases set apart by commas or line ends. Case and accents are for the reader. */
export function wordList(words: string): string[] {
  return words.trim().split(/\s*[,\n]\s*/);
}
