// Reduces method declarations to a name and parameter types, so that they compare as strings.

/** `abstract void setKeepAwake(boolean isEnabled)` gives `setKeepAwake(Boolean)`. */
export function listJavaSignatures(source) {
  return [...source.matchAll(/abstract [^(\n{]+ (\w+)\(([^)]*)\);/g)].map(
    ([, name, parameters]) => {
      const types = [...parameters.matchAll(/(@Nullable )?(\w)(\w*) \w+/g)].map(
        ([, nullable, initial, rest]) =>
          `${initial.toUpperCase()}${rest}${nullable ? '?' : ''}`,
      );
      return `${name}(${types.join(', ')})`;
    },
  );
}

/** `override fun setKeepAwake(isEnabled: Boolean)` gives `setKeepAwake(Boolean)`. */
export function listKotlinSignatures(source) {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)].map(
    ([, name, parameters]) => {
      const types = [...parameters.matchAll(/:\s*(\w+\??)/g)].map(
        ([, type]) => type,
      );
      return `${name}(${types.join(', ')})`;
    },
  );
}

/** `- (void)setKeepAwake:(BOOL)isEnabled` gives `(void)setKeepAwake:(BOOL)`. */
export function listObjectiveCSignatures(source) {
  return [...source.matchAll(/^- (\([^;{]+)/gm)].map(([, declaration]) =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/\s/g, ''),
  );
}
