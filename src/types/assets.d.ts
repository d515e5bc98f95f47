declare module '*.ttf' {
  /** Metro gives an asset's number, and Vite its address. */
  const font: number | string;
  export default font;
}
