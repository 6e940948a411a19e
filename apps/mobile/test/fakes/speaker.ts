/** expo-audio. As on a phone, a player that has reached its end plays nothing until it is rewound. */
export class FakeSpeaker {
  /** The address of each sound that was heard. */
  played: string[] = [];
  mode: object | null = null;

  readonly module = {
    setAudioModeAsync: async (mode: object) => void (this.mode = mode),
    createAudioPlayer: ({ uri }: { uri: string }) => {
      let atEnd = false;
      return {
        seekTo: async (seconds: number) => void (atEnd = seconds > 0),
        play: () => {
          if (!atEnd) this.played.push(uri);
          atEnd = true;
        },
      };
    },
  };

  reset() {
    this.played = [];
    this.mode = null;
  }
}
