// Use with `jest.mock('expo-video', () => require('@/testing/fakeVideo'))`.
import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

type Listener = (payload: unknown) => void;

class FakeVideoPlayer {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  duration = 100;
  source: unknown;
  playbackRate = 1;
  private readonly subscriptions = new Set<{ name: string; listener: Listener }>();

  addListener(name: string, listener: Listener) {
    const subscription = { name, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  private notifyListeners(name: string, payload: unknown) {
    const subscriptions = [...this.subscriptions].filter((other) => other.name === name);
    subscriptions.forEach(({ listener }) => listener(payload));
  }

  /** For tests only: an act() inside a component's effect or handler would nest in React's own. */
  emit(name: string, payload: unknown) {
    act(() => this.notifyListeners(name, payload));
  }

  play() {
    this.playing = true;
    this.notifyListeners('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.notifyListeners('playingChange', { isPlaying: false });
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

function createPlayer(source: unknown) {
  latestPlayer = new FakeVideoPlayer();
  latestPlayer.source = source;
  return latestPlayer;
}

export function useVideoPlayer(source: unknown) {
  return useState(() => createPlayer(source))[0];
}

export const VideoView = View;
