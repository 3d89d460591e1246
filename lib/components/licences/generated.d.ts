/** Written by scripts/licences.ts. This lets a fresh clone pass its type check before its first build. */
declare module "@/generated/licences.json" {
  const list: import("./library-list").LibraryList;
  export default list;
}
