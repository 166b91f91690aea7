/*
 * A sample player that runs as a user oscillator on the Korg prologue, minilogue xd and NTS-1.
 * The app appends a sample_descriptor to the compiled image: see src/core/logue/createUnitFile.ts.
 * After a change, run `npm run build:firmware`.
 */

#include <stdbool.h>
#include <stdint.h>

#define API_VERSION 0x00010100
#define SEMITONES_PER_OCTAVE 12
#define MAX_NOTE 151
#define MAX_PITCH_FRACTION 255
#define SHAPE_PARAMETER_INDEX 6
#define SHAPE_RANGE 1024

struct voice_parameters {
  int32_t shape_lfo;
  /* The MIDI note in the high byte, a fraction of a semitone in the low byte. */
  uint16_t pitch;
};

struct sample_descriptor {
  /* The loop end of a looped sample, otherwise the frame count. */
  uint32_t end_index;
  /* 0 for a one-shot sample. */
  uint32_t loop_length;
  /* Sample frames per output frame in Q0.32, for MIDI notes 0..12. */
  uint32_t increments[SEMITONES_PER_OCTAVE + 1];
  /* end_index frames, then the frame that follows the last one. */
  int8_t frames[];
};

/* The linker script defines this symbol at the end of the image. */
extern const struct sample_descriptor sample;

/* The frame index in Q32.32. */
static uint64_t position;
static volatile uint32_t start_index;
static volatile bool is_note_pending;

/* Returns the sample frames per output frame in Q32.32. */
static uint64_t get_increment(uint16_t pitch) {
  const uint32_t note = (pitch >> 8) < MAX_NOTE ? (pitch >> 8) : MAX_NOTE;
  const uint32_t lower = sample.increments[note % SEMITONES_PER_OCTAVE];
  const uint32_t upper = sample.increments[note % SEMITONES_PER_OCTAVE + 1];
  const uint64_t increment = lower + (upper - lower) * (pitch & 0xff) / MAX_PITCH_FRACTION;
  return increment << (note / SEMITONES_PER_OCTAVE);
}

/* Returns the linearly interpolated level in Q31 and advances the position. */
static int32_t render_frame(uint64_t increment) {
  uint32_t index = position >> 32;
  const uint32_t fraction = (uint32_t)position;
  if (index >= sample.end_index) {
    if (sample.loop_length == 0) return 0;
    /* A high note can pass a short loop several times in one frame. */
    index = sample.end_index - sample.loop_length + (index - sample.end_index) % sample.loop_length;
  }
  position = ((uint64_t)index << 32 | fraction) + increment;
  const int32_t level = sample.frames[index];
  const int32_t slope = sample.frames[index + 1] - level;
  return (level * 0x10000 + slope * (int32_t)(fraction >> 16)) * 0x100;
}

static void initialize_unit(uint32_t target, uint32_t api_version) {
  position = (uint64_t)sample.end_index << 32;
  start_index = 0;
  is_note_pending = false;
}

static void render_block(const struct voice_parameters *voice, int32_t *output,
                         uint32_t frame_count) {
  if (is_note_pending) {
    is_note_pending = false;
    position = (uint64_t)start_index << 32;
  }
  const uint64_t increment = get_increment(voice->pitch);
  for (uint32_t index = 0; index < frame_count; index++) output[index] = render_frame(increment);
}

static void start_note(const struct voice_parameters *voice) { is_note_pending = true; }

/* The synthesizer's envelope ends a note. */
static void ignore_voice_event(const struct voice_parameters *voice) {}

static void ignore_value(uint16_t value) {}

static void set_parameter(uint16_t index, uint16_t value) {
  if (index == SHAPE_PARAMETER_INDEX) start_index = value * sample.end_index / SHAPE_RANGE;
}

__attribute__((used, section(".hooks"))) static const struct {
  char magic[4];
  uint32_t api_version;
  /* Set by the app for each model. */
  uint8_t platform;
  uint8_t reserved_bytes[7];
  void (*on_entry)(uint32_t, uint32_t);
  void (*on_render)(const struct voice_parameters *, int32_t *, uint32_t);
  void (*on_note_on)(const struct voice_parameters *);
  void (*on_note_off)(const struct voice_parameters *);
  void (*on_mute)(const struct voice_parameters *);
  void (*on_value)(uint16_t);
  void (*on_parameter)(uint16_t, uint16_t);
  uint32_t reserved_words[5];
} hook_table = {
    .magic = {'U', 'O', 'S', 'C'},
    .api_version = API_VERSION,
    .on_entry = initialize_unit,
    .on_render = render_block,
    .on_note_on = start_note,
    .on_note_off = ignore_voice_event,
    .on_mute = ignore_voice_event,
    .on_value = ignore_value,
    .on_parameter = set_parameter,
};
