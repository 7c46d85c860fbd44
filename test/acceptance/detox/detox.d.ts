/** The calls of Detox 20 that the driver uses. The package itself is not a dependency. */
declare module 'detox' {
  interface Matcher {
    and(matcher: Matcher): Matcher;
  }

  interface Attributes {
    label?: string;
    text?: string;
    enabled: boolean;
    frame: { x: number; y: number; width: number; height: number };
  }

  interface NativeElement {
    atIndex(index: number): NativeElement;
    tap(): Promise<void>;
    longPress(durationMs: number): Promise<void>;
    swipe(direction: 'left' | 'right' | 'up' | 'down'): Promise<void>;
    replaceText(text: string): Promise<void>;
    /** Has `elements` where the matcher finds more than one. */
    getAttributes(): Promise<Attributes | { elements: Attributes[] }>;
    /** Returns the path of a temporary PNG file. */
    takeScreenshot(name: string): Promise<string>;
  }

  interface Expectations<Result> {
    toBeVisible(): Result;
    toExist(): Result;
  }

  export const by: {
    id(testId: string): Matcher;
    text(text: string): Matcher;
    /** iOS only. */
    traits(traits: 'notEnabled'[]): Matcher;
  };
  export const device: {
    getPlatform(): 'ios' | 'android';
    launchApp(options: {
      newInstance: boolean;
      delete: boolean;
      url: string;
      launchArgs: Record<string, string | number>;
    }): Promise<void>;
  };
  export function element(matcher: Matcher): NativeElement;
  export function expect(element: NativeElement): Expectations<Promise<void>>;
}
