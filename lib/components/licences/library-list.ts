export interface Library {
  name: string;
  version: string;
  licence: string;
  /** Its place in `texts`, which many libraries share. Undefined when the package ships no text. */
  textIndex?: number;
}

export interface LibraryList {
  libraries: Library[];
  texts: string[];
}
