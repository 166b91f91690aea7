// Runs the commands of streamMixer.test.ts from standard input and prints one JSON value for each.
import app.rowtone.audioengine.CHANNEL_COUNT
import app.rowtone.audioengine.StreamMixer
import java.nio.FloatBuffer
import java.util.Scanner
import java.util.concurrent.atomic.AtomicBoolean
import kotlin.concurrent.thread

private const val BUFFER_FRAME_COUNT = 2
private const val RACE_BLOCK_FRAME_COUNT = 512

private val input = Scanner(System.`in`)
private val mixer = StreamMixer(BUFFER_FRAME_COUNT)
private val output = FloatArray(BUFFER_FRAME_COUNT * CHANNEL_COUNT)

private fun runWrite() {
  val streamIndex = input.nextInt()
  val startFrameIndex = input.nextLong()
  val frameCount = input.nextInt()
  val left = FloatBuffer.allocate(frameCount)
  val right = FloatBuffer.allocate(frameCount)
  repeat(frameCount) { offset ->
    left.put(offset, input.next().toFloat())
    right.put(offset, input.next().toFloat())
  }
  println(mixer.writeFrames(streamIndex, startFrameIndex, left, right))
}

private fun runRead() {
  val buffers = List(input.nextInt() / BUFFER_FRAME_COUNT) {
    mixer.readFrames(output)
    output.toList()
  }
  println(buffers.flatten().chunked(CHANNEL_COUNT))
}

private fun getRaceSample(frameIndex: Long): Float = (frameIndex % 251 + 1) / 256f

private fun runRace() {
  var remainingFrameCount = input.nextInt()
  var mismatchCount = 0
  val isFinished = AtomicBoolean()
  thread {
    while (!isFinished.get()) {
      val start = mixer.readFrameIndex + 8 * RACE_BLOCK_FRAME_COUNT
      val block = FloatBuffer.wrap(FloatArray(RACE_BLOCK_FRAME_COUNT) { getRaceSample(start + it) })
      mixer.writeFrames(0, start, block, block)
    }
  }
  while (remainingFrameCount > 0) {
    val frameIndex = mixer.readFrameIndex
    mixer.readFrames(output)
    if (output[0] == 0f) continue
    remainingFrameCount--
    if (output[0] != getRaceSample(frameIndex)) mismatchCount++
  }
  isFinished.set(true)
  println(mismatchCount)
}

fun main() {
  while (input.hasNext()) {
    when (input.next()) {
      "write" -> runWrite()
      "read" -> runRead()
      "race" -> runRace()
    }
  }
}
