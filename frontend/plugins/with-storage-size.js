const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android stops AsyncStorage at 6 MB in all, which a few hundred conversations would fill. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((property) => property.key !== key);
    return { ...mod, modResults: [...others, { type: 'property', key, value: String(megabytes) }] };
  });
};
