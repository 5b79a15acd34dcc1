declare module '*.css';
declare module 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

declare module '*.wasm' {
  const url: string;
  export default url;
}
