import { createBundleSnapshot } from './bundleSnapshot';

/** Builds the bundle that every worker loads. Playwright calls the returned function after the run. */
export default async function setUpBundle(): Promise<() => void> {
  const snapshot = await createBundleSnapshot();
  process.env.PREVIEW_SNAPSHOT = snapshot.name;
  return snapshot.remove;
}
