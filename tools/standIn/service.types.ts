export interface ServiceRequest {
  /** The stand-in's own address, for replies that name it. */
  origin: string;
  url: URL;
  body: string;
}

export interface ServiceReply {
  status?: number;
  type?: string;
  body: string | Uint8Array;
}

export type Service = (request: ServiceRequest) => ServiceReply | Promise<ServiceReply>;
