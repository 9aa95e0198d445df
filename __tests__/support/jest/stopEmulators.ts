export default () => globalThis.stopEmulators();
