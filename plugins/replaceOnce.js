// Plain JavaScript, because Expo compiles a plugin's own file but not what it imports.

/**
 * Edits a generated native file, unless an earlier prebuild has. It throws when Expo's template no longer
 * has the place, because a safeguard that silently fell away would go unnoticed until data was lost.
 * @param {string} source
 * @param {RegExp} place
 * @param {string} replacement
 * @returns {string}
 */
exports.replaceOnce = (source, place, replacement) => {
  if (source.includes(replacement)) return source;
  if (!place.test(source)) throw new Error(`Expo's template has changed: nothing matches ${place}.`);
  return source.replace(place, () => replacement);
};
