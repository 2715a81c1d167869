// Use with `jest.mock('expo-video', () => require('@/testing/fakeVideo'))`.
import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

type Listener = (payload: unknown) => void;

class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  private readonly subscriptions = new Set<{ name: string; listener: Listener }>();

  addListener(name: string, listener: Listener) {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(name: string, payload: unknown) {
    const subscriptions = [...this.subscriptions].filter((other) => other.name === name);
    act(() => subscriptions.forEach(({ listener }) => listener(payload)));
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  seekBy(seconds: number) {
    this.currentTime += seconds;
  }

  /** Advances the fake timers and the position together, as playback does. */
  advanceBy(seconds: number) {
    act(() => jest.advanceTimersByTime(seconds * 1000));
    this.currentTime += seconds * this.playbackRate;
    this.emit('timeUpdate', { currentTime: this.currentTime });
  }
}

let latestPlayer = new FakeVideoPlayer();

export function getLatestPlayer() {
  return latestPlayer;
}

function createPlayer() {
  latestPlayer = new FakeVideoPlayer();
  return latestPlayer;
}

export function useVideoPlayer() {
  return useState(createPlayer)[0];
}

export const VideoView = View;
