import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { QrScanner, ViewfinderProps } from '@/services/device/nearby';

const SCAN_INTERVAL_MS = 200;

function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function scanFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 && new OffscreenCanvas(width, height).getContext('2d');
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function Viewfinder({ onScan }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(() => {
    const text = videoRef.current && scanFrame(videoRef.current);
    if (text) onScan(text);
  });

  useEffect(() => {
    const camera = openCamera();
    camera.then((stream) => videoRef.current && (videoRef.current.srcObject = stream), console.warn);
    const timer = setInterval(reportCode, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      camera.then(closeCamera, console.warn);
    };
  }, []);

  return (
    <video ref={videoRef} autoPlay muted style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}

export const qrScanner: QrScanner = {
  hasPermission: async () => (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
  async requestPermission() {
    const stream = await openCamera().catch(() => null);
    if (stream) closeCamera(stream);
    return stream !== null;
  },
  openSystemSettings: async () => alert('Allow the camera in the site settings of the browser.'),
  Viewfinder,
};
