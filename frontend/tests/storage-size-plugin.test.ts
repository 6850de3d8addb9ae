import withStorageSize from '../plugins/with-storage-size';

test("Android's storage limit is raised once, beside the other Gradle properties", async () => {
  const property = (key, value) => ({ type: 'property', key, value });
  const config = withStorageSize({}, { megabytes: 512 });
  const modResults = [property('hermesEnabled', 'true'), property('AsyncStorage_db_size_in_MB', '6')];
  const result = await config.mods.android.gradleProperties({ ...config, modResults, modRequest: {} });
  expect(result.modResults).toEqual([property('hermesEnabled', 'true'), property('AsyncStorage_db_size_in_MB', '512')]);
});
