// Runs the commands of streamMixer.test.ts from standard input and prints one JSON value for each.
#include <inttypes.h>
#include <pthread.h>
#include <stdatomic.h>
#include <stdio.h>
#include <string.h>

#include "StreamMixer.h"

enum { BUFFER_FRAME_COUNT = 2, MAX_FRAME_COUNT = 131072, RACE_BLOCK_FRAME_COUNT = 512 };

static StreamMixer *mixer;
static float left[MAX_FRAME_COUNT];
static float right[MAX_FRAME_COUNT];
static atomic_bool is_race_finished;

static int64_t scan_integer(void) {
  int64_t value = 0;
  scanf("%" SCNd64, &value);
  return value;
}

static void run_write(void) {
  const int64_t stream_index = scan_integer();
  const int64_t start_frame_index = scan_integer();
  const int64_t frame_count = scan_integer();
  for (int64_t offset = 0; offset < frame_count; offset++) {
    scanf("%f %f", &left[offset], &right[offset]);
  }
  const bool is_accepted =
      stream_mixer_write_frames(mixer, stream_index, start_frame_index, left, right, frame_count);
  puts(is_accepted ? "true" : "false");
}

static void run_read(void) {
  const int64_t frame_count = scan_integer();
  for (int64_t offset = 0; offset < frame_count; offset += BUFFER_FRAME_COUNT) {
    stream_mixer_read_frames(mixer, left + offset, right + offset, BUFFER_FRAME_COUNT);
  }
  for (int64_t offset = 0; offset < frame_count; offset++) {
    printf("%s[%g,%g]", offset == 0 ? "[" : ",", left[offset], right[offset]);
  }
  puts("]");
}

static float get_race_sample(int64_t frame_index) { return (frame_index % 251 + 1) / 256.0f; }

static void *write_until_finished(void *argument) {
  float block[RACE_BLOCK_FRAME_COUNT];
  while (!is_race_finished) {
    const int64_t start = stream_mixer_get_read_frame_index(mixer) + 8 * RACE_BLOCK_FRAME_COUNT;
    for (int offset = 0; offset < RACE_BLOCK_FRAME_COUNT; offset++) {
      block[offset] = get_race_sample(start + offset);
    }
    stream_mixer_write_frames(mixer, 0, start, block, block, RACE_BLOCK_FRAME_COUNT);
  }
  return argument;
}

static void run_race(void) {
  int64_t remaining_frame_count = scan_integer();
  int64_t mismatch_count = 0;
  pthread_t writer;
  pthread_create(&writer, NULL, write_until_finished, NULL);
  while (remaining_frame_count > 0) {
    const int64_t frame_index = stream_mixer_get_read_frame_index(mixer);
    stream_mixer_read_frames(mixer, left, right, BUFFER_FRAME_COUNT);
    if (left[0] == 0.0f) continue;
    remaining_frame_count--;
    if (left[0] != get_race_sample(frame_index)) mismatch_count++;
  }
  is_race_finished = true;
  pthread_join(writer, NULL);
  printf("%" PRId64 "\n", mismatch_count);
}

int main(void) {
  mixer = stream_mixer_create();
  stream_mixer_reset(mixer, BUFFER_FRAME_COUNT);
  char command[8];
  while (scanf("%7s", command) == 1) {
    if (strcmp(command, "write") == 0) run_write();
    if (strcmp(command, "read") == 0) run_read();
    if (strcmp(command, "race") == 0) run_race();
  }
  return 0;
}
