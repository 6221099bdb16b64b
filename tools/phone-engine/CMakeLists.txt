# Builds react-native-audio-api's unmodified C++ as the Node addon phone-engine.node.
cmake_minimum_required(VERSION 3.20)
project(PhoneEngine LANGUAGES C CXX)

cmake_path(SET NODE_MODULES NORMALIZE "${CMAKE_CURRENT_SOURCE_DIR}/../../node_modules")
set(AUDIO_API "${NODE_MODULES}/react-native-audio-api/common/cpp/audioapi")
set(REACT_COMMON "${NODE_MODULES}/react-native/ReactCommon")
if(NOT EXISTS "${AUDIO_API}" OR NOT EXISTS "${REACT_COMMON}")
  message(FATAL_ERROR "Run npm ci first.")
endif()

execute_process(
  COMMAND node --print "path.resolve(process.execPath, '../../include/node')"
  OUTPUT_VARIABLE HEADERS_BESIDE_NODE
  OUTPUT_STRIP_TRAILING_WHITESPACE
  COMMAND_ERROR_IS_FATAL ANY)
find_path(NODE_HEADERS node_api.h HINTS "${HEADERS_BESIDE_NODE}" REQUIRED)
find_library(VORBISFILE vorbisfile REQUIRED)
find_package(Threads REQUIRED)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_EXTENSIONS OFF)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
# Lets the compiler inline across the library, so that timings are not inflated.
set(CMAKE_CXX_VISIBILITY_PRESET hidden)

include_directories(native native/platform)
include_directories(SYSTEM
  "${AUDIO_API}/.."
  "${AUDIO_API}/external/include"
  "${AUDIO_API}/external/include_ffmpeg"
  "${REACT_COMMON}"
  "${REACT_COMMON}/callinvoker"
  "${REACT_COMMON}/jsi"
  "${NODE_HEADERS}")

add_compile_definitions(
  NDEBUG
  # These need binaries that are not in the two npm packages.
  RN_AUDIO_API_FFMPEG_DISABLED=1
  RN_AUDIO_API_ENABLE_WORKLETS=0
  MA_NO_LIBOPUS=1
  # The library only decodes and encodes with miniaudio.
  MA_NO_DEVICE_IO
  MA_NO_ENGINE
  MA_NO_NODE_GRAPH
  MA_NO_RESOURCE_MANAGER)
if(CMAKE_SYSTEM_PROCESSOR STREQUAL "x86_64")
  add_compile_definitions(HAVE_X86_SSE2=1)
endif()
add_compile_options(-O1 "$<$<COMPILE_LANGUAGE:CXX>:-includeMissingIncludes.h>")
# The library needs this, and Clang before 19 leaves it off.
add_compile_options("$<$<COMPILE_LANGUAGE:CXX>:-fsized-deallocation>")

# The audio graph and its signal processing.
file(GLOB_RECURSE CORE_SOURCES
  "${AUDIO_API}/core/*.cpp"
  "${AUDIO_API}/dsp/*.c"
  "${AUDIO_API}/dsp/*.cpp"
  "${AUDIO_API}/libs/miniaudio/*.cpp"
  "${AUDIO_API}/libs/pffft/*.c"
  "${AUDIO_API}/utils/*.cpp")
set(MINIAUDIO "${AUDIO_API}/utils/MiniaudioImplementation.cpp")
list(REMOVE_ITEM CORE_SOURCES "${MINIAUDIO}")
add_library(core OBJECT ${CORE_SOURCES})
target_compile_options(core PRIVATE -w -O2)
if(CMAKE_CXX_COMPILER_ID STREQUAL "GNU")
  # Phones run a hand-vectorised convolver. These flags let GCC vectorise the portable one.
  target_compile_options(core PRIVATE -fcx-limited-range -fvect-cost-model=dynamic)
endif()

file(GLOB_RECURSE DECODER_SOURCES "${AUDIO_API}/libs/miniaudio/*.c")
add_library(decoders OBJECT "${MINIAUDIO}" ${DECODER_SOURCES})
target_compile_options(decoders PRIVATE -w)

# The JSI objects that the library's TypeScript calls.
file(GLOB_RECURSE BINDING_SOURCES
  "${AUDIO_API}/events/*.cpp"
  "${AUDIO_API}/HostObjects/*.cpp"
  "${AUDIO_API}/jsi/*.cpp")
list(FILTER BINDING_SOURCES EXCLUDE REGEX "AudioRecorderHostObject") # See NoMicrophone.cpp.
add_library(bindings OBJECT ${BINDING_SOURCES} "${REACT_COMMON}/jsi/jsi/jsi.cpp")
target_compile_options(bindings PRIVATE -w)

# Compiling each group as one file parses the heavy headers once instead of dozens of times.
# The C files stay apart because they define the same static names.
set_target_properties(core bindings PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
file(GLOB_RECURSE C_SOURCES "${AUDIO_API}/*.c")
set_source_files_properties(${C_SOURCES} PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

add_library(phone-engine MODULE
  native/Addon.cpp
  native/JsThread.cpp
  native/NodeRuntime.cpp
  native/NodeRuntimeHosts.cpp
  native/Speaker.cpp
  native/platform/NoMicrophone.cpp)
set_target_properties(phone-engine PROPERTIES PREFIX "" SUFFIX ".node")
target_compile_options(phone-engine PRIVATE -Wall -Wextra)
target_link_libraries(phone-engine PRIVATE core decoders bindings "${VORBISFILE}" Threads::Threads)
