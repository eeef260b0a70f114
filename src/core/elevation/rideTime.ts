import { RIDE_TIME } from '@core/model';

export function rideTimeS(profile: string, distanceM: number, gainM: number): number {
  const speedKmh = RIDE_TIME.speedKmhByProfile.get(profile) ?? RIDE_TIME.otherSpeedKmh;
  return (distanceM * 3.6) / speedKmh + gainM * RIDE_TIME.secondsPerMetreOfGain;
}
