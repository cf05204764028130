/** `message` is for the user. The list is unchanged. */
export interface Failure {
  status: 'failed';
  message: string;
}
