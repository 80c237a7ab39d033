export interface TextListener {
  /** An abort stops the native work. The call then need not settle. */
  signal: AbortSignal;
  /** Receives all text so far, not only the new part. */
  onText(text: string): void;
}

export interface ModelPrompt {
  instructions: string;
  input: string;
}

/** The operating system's language model. It takes no images and has a context of 4,096 tokens. */
export interface DeviceTextModel {
  isAvailable(): Promise<boolean>;
  /** Rejects with the `AiError` reason `modelNotReady` while the system still downloads the model. */
  generateText(prompt: ModelPrompt, listener: TextListener): Promise<string>;
}

export interface AudioSource {
  uri: string;
  /** Null for a file that this app did not record. */
  sampleRate: number | null;
}

export interface TranscriptListener extends TextListener {
  /** Called only by a system that reports the times of words. */
  onPosition(positionMs: number): void;
}

/** Recognizes speech in the device's language, and never uses the network. */
export interface SpeechRecognizer {
  isAvailable(sampleRate: AudioSource['sampleRate']): Promise<boolean>;
  /** Rejects with the `AiError` reason `microphoneDenied`; resolves to '' for silence. */
  transcribeFile(source: AudioSource, listener: TranscriptListener): Promise<string>;
}

export interface TextRecognizer {
  isAvailable(): boolean;
  /** Resolves to '' for an image without text. */
  recognizeText(imageUri: string): Promise<string>;
}

export interface StreamRequest {
  method: 'POST';
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

export type StreamResponse = Pick<Response, 'status' | 'body' | 'json'>;

/** A `fetch` whose response body can be read while it arrives. */
export type StreamingFetch = (url: string, request: StreamRequest) => Promise<StreamResponse>;

export interface AiAdapters {
  textModel: DeviceTextModel;
  speechRecognizer: SpeechRecognizer;
  textRecognizer: TextRecognizer;
  /** Resolves to a downscaled JPEG without metadata, in base64. */
  encodeImage(imageUri: string): Promise<string>;
  fetchStream: StreamingFetch;
}
