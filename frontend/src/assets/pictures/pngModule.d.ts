declare module '*.png' {
  /** Metro gives an asset's number and Vite its address. expo-image takes either as `source`. */
  const source: number | string;
  export default source;
}
