/** A defect in the content. `file` is relative to the source directory, or to the output directory for an output. */
export interface Fault {
  file: string;
  field?: string;
  message: string;
}

export function formatFault({ file, field, message }: Fault): string {
  return field ? `${file}: ${field}: ${message}` : `${file}: ${message}`;
}
