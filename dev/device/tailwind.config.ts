import config from '../../tailwind.config';

// NativeWind bundles styles for a phone only if Metro starts in the project root, this directory.
export default { ...config, content: ['../../src/**/*.{ts,tsx}'] };
